/** The audio functions of the platform on which the SIP code runs. */
export interface CallMedia {
  /** Rejects with the `AppError` code `microphone_denied` when the user has refused access. */
  openMicrophone(): Promise<MediaStream>;
  closeMicrophone(stream: MediaStream): void;
  /** Replaces the tone that is playing. Null is silence. */
  setTone(tone: 'ringtone' | 'ringback' | null): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
}
