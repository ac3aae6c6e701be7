interface ImportMetaEnv {
  /** Empty unless `WHISPER_MODEL_PATH` was set when Vite started. */
  readonly WHISPER_MODEL_URL: string
}
