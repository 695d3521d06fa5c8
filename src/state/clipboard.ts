import { setStringAsync } from 'expo-clipboard';

import type { Phrase } from '../text/phrase';
import { resultText } from '../text/strings/screens';
import { showFailure, showToast } from './toasts';

/** The app's only use of the clipboard, which it never reads. */
export async function copyText(text: string, success: Phrase): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast({ message: success });
  else showFailure(resultText.couldNotCopy);
}
