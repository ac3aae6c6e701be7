/** The methods of the patched react-native-nitro-sound that the app calls. */
export type Sound = Pick<
  ReturnType<typeof import('react-native-nitro-sound').createSound>,
  | 'addPlayBackListener'
  | 'addPlaybackEndListener'
  | 'addRecordBackListener'
  | 'pauseRecorder'
  | 'resumeRecorder'
  | 'seekToPlayer'
  | 'setPlaybackSpeed'
  | 'setSubscriptionDuration'
  | 'startPlayer'
  | 'startRecorder'
  | 'stopPlayer'
  | 'stopRecorder'
>
