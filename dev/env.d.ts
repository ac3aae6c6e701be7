interface ImportMetaEnv {
  /** Whether `WHISPER_MODEL_PATH` was set when Vite started. */
  readonly HAS_WHISPER_MODEL: boolean
}
