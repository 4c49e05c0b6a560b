import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { fetchLatestCode } from './devMail';
import {
  getStandInState,
  setStandInState,
  STAND_IN_OPTIONS,
  type StandInState,
} from './standIns/standInState';

type StandInKey = keyof StandInState;

const DEMO_EMAILS = ['maya@example.com', 'tom@example.com'];
const PREVIEW_KEYS = Object.keys(STAND_IN_OPTIONS) as StandInKey[];
const PHONE_KEYS: StandInKey[] = ['purchaseOutcome'];

interface Props {
  apiUrl: string;
  isPreview: boolean;
  onSignIn: (email: string) => Promise<void>;
}

/** A strip below the app that signs in, shows the latest code and sets the stand-ins' states. */
export function DevToolbar({ apiUrl, isPreview, onSignIn }: Props): ReactNode {
  const [output, setOutput] = useState('');
  const [standInState, setShownStandInState] = useState(getStandInState);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function renderCommand(label: string, runCommand: () => Promise<string | void>): ReactNode {
    const showResult = (): Promise<void> =>
      runCommand().then(
        (result) => setOutput(result ?? ''),
        (error) => setOutput(String(error)),
      );
    return (
      <Pressable key={label} role="button" onPress={showResult} style={styles.command}>
        <Text style={styles.text}>{label}</Text>
      </Pressable>
    );
  }

  async function selectNextOption(key: StandInKey): Promise<void> {
    const options: readonly string[] = STAND_IN_OPTIONS[key];
    const nextIndex = (options.indexOf(getStandInState()[key]) + 1) % options.length;
    setStandInState({ [key]: options[nextIndex] });
    setShownStandInState(getStandInState());
    // The app rereads permissions when it returns to the foreground.
    if (isPreview) document.dispatchEvent(new Event('visibilitychange'));
  }

  // Keyboard avoidance assumes that the app reaches the bottom of the window.
  if (isKeyboardVisible) return null;
  return (
    <View style={styles.toolbar}>
      <ScrollView horizontal keyboardShouldPersistTaps="always">
        {DEMO_EMAILS.map((email) => renderCommand(email, () => onSignIn(email)))}
        {renderCommand('Latest code', () => fetchLatestCode(apiUrl))}
        {(isPreview ? PREVIEW_KEYS : PHONE_KEYS).map((key) =>
          renderCommand(`${key}: ${standInState[key]}`, () => selectNextOption(key)),
        )}
      </ScrollView>
      {output !== '' && (
        <Text selectable style={styles.text}>
          {output}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { backgroundColor: 'black', paddingBottom: initialWindowMetrics?.insets.bottom },
  command: { margin: 4, borderRadius: 6, backgroundColor: '#3A3A3C' },
  text: { padding: 8, color: 'white', fontSize: 12 },
});
