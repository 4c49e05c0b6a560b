import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { createPhoneDependencies, createPreviewDependencies } from './createDevDependencies';
import { DevToolbar } from './DevToolbar';
import { TOOLBAR_HIDDEN_STORAGE_KEY } from './previewControls';
import { fetchLatestCode } from './devMail';
import { FakeNotificationTray } from './standIns/FakeNotificationTray';

const isPreview = Platform.OS === 'web';
const isToolbarHidden = isPreview && localStorage.getItem(TOOLBAR_HIDDEN_STORAGE_KEY) !== null;
const { services, engine } = isPreview ? createPreviewDependencies() : createPhoneDependencies();

async function signInWithMailedCode(email: string): Promise<void> {
  if (engine.getUser()) await engine.signOut();
  await engine.requestCode(email);
  await engine.signIn(email, await fetchLatestCode(services.apiUrl, email));
}

function DevRoot(): ReactNode {
  return (
    <>
      <App services={services} engine={engine} />
      {isPreview && <FakeNotificationTray />}
      {!isToolbarHidden && (
        <DevToolbar
          apiUrl={services.apiUrl}
          isPreview={isPreview}
          onSignIn={signInWithMailedCode}
        />
      )}
    </>
  );
}

registerRootComponent(DevRoot);
