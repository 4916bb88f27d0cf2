import * as Linking from 'expo-linking';
import * as Sms from 'expo-sms';
import * as WebBrowser from 'expo-web-browser';

/** `opened` means that another app was launched, not that a call or message went through. */
export type OpenResult = 'opened' | 'unavailable';

/** No method rejects. Each can stay pending for as long as the other app is open. */
export interface CrisisLinks {
  openDialer(phoneNumber: string): Promise<OpenResult>;
  composeText(phoneNumber: string, message: string): Promise<OpenResult>;
  openChat(url: string): Promise<OpenResult>;
}

async function tryOpen(open: () => Promise<unknown>): Promise<OpenResult> {
  try {
    await open();
    return 'opened';
  } catch {
    return 'unavailable';
  }
}

async function openTextComposer(phoneNumber: string, message: string): Promise<void> {
  if (!(await Sms.isAvailableAsync())) throw new Error('expo-sms is unavailable');
  await Sms.sendSMSAsync(phoneNumber, message);
}

async function openBrowser(url: string): Promise<void> {
  const { type } = await WebBrowser.openBrowserAsync(url);
  // iOS resolves with `locked`, and shows nothing, while an earlier request has not been presented.
  if (type === WebBrowser.WebBrowserResultType.LOCKED)
    throw new Error('expo-web-browser is locked');
}

// `canOpenURL` is never consulted: it can be false on an Android phone that places calls.
export const deviceCrisisLinks: CrisisLinks = {
  openDialer: (phoneNumber) => tryOpen(() => Linking.openURL(`tel:${phoneNumber}`)),
  composeText: (phoneNumber, message) =>
    tryOpen(() =>
      openTextComposer(phoneNumber, message).catch(() => Linking.openURL(`sms:${phoneNumber}`)),
    ),
  openChat: (url) => tryOpen(() => openBrowser(url)),
};
