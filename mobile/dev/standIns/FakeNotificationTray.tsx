import { useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { fakeNotifications } from './notifications';

const POLL_INTERVAL_MS = 250;

// Polling follows a clock that a test sets, which a timeout per reminder would not.
function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** The preview's equivalent of the phone's notification centre. */
export function FakeNotificationTray(): ReactNode {
  const notifications = useSyncExternalStore(subscribeToClock, fakeNotifications.listDelivered);
  if (notifications.length === 0) return null;

  return (
    <ScrollView role="list" aria-label="Notifications" style={styles.tray}>
      {notifications.map((notification) => (
        <View key={notification.id} role="listitem" style={styles.notification}>
          <Pressable
            role="button"
            style={styles.content}
            onPress={() => fakeNotifications.respond({ action: 'open', notification })}
          >
            <Text style={styles.title}>{notification.title}</Text>
            <Text style={styles.body}>{notification.body}</Text>
          </Pressable>
          {notification.kind === 'task' && (
            <Pressable
              role="button"
              style={styles.action}
              onPress={() => fakeNotifications.respond({ action: 'completeTask', notification })}
            >
              <Text style={styles.title}>Done</Text>
            </Pressable>
          )}
          <Pressable
            role="button"
            style={styles.action}
            onPress={() => fakeNotifications.dismiss(notification.id)}
          >
            <Text style={styles.body}>Dismiss</Text>
          </Pressable>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, maxHeight: 136, backgroundColor: 'black' },
  notification: { flexDirection: 'row', margin: 4, borderRadius: 12, backgroundColor: '#3A3A3C' },
  content: { flex: 1, padding: 12 },
  action: { justifyContent: 'center', paddingHorizontal: 12 },
  title: { color: 'white', fontWeight: '600' },
  body: { color: 'gainsboro' },
});
