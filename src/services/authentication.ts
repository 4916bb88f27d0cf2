import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** `notEnrolled` means that the device has no passcode, so there is nothing to verify. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'notEnrolled';

/** No method rejects. */
export interface Authentication {
  /** Prompts for the device's biometrics or passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

const RESULT_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, AuthenticationResult>
> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  not_enrolled: 'notEnrolled',
  passcode_not_set: 'notEnrolled',
};

async function promptForCredential(promptMessage: string): Promise<AuthenticationResult> {
  // `isEnrolledAsync` counts biometrics only, which would exclude passcode users.
  const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
  if (securityLevel === LocalAuthentication.SecurityLevel.NONE) return 'notEnrolled';

  const result = await LocalAuthentication.authenticateAsync({ promptMessage });
  return result.success ? 'authenticated' : (RESULT_BY_ERROR[result.error] ?? 'failed');
}

function applyProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    return isEnabled
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync();
  }
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

export const deviceAuthentication: Authentication = {
  authenticate: (promptMessage) => promptForCredential(promptMessage).catch(() => 'failed'),
  // Android rejects while the app has no activity.
  setAppSwitcherProtection: (isEnabled) => applyProtection(isEnabled).catch(() => {}),
};
