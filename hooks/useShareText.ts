import { useMutation } from '@tanstack/react-query';
import { Share } from 'react-native';

/** Returns a function that opens the system's share sheet. */
export function useShareText(): (text: string) => void {
  return useMutation({ mutationFn: (message: string) => Share.share({ message }) }).mutate;
}
