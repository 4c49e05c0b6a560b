/** `limited` is iOS's access to only the contacts that the user selected. */
export type PermissionStatus = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `undetermined`, and returns the resulting status. */
  requestPermission(): Promise<PermissionStatus>;
}
