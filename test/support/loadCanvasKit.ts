import initializeCanvasKit from 'canvaskit-wasm/full'

// React Native Skia reads this global when it is imported.
globalThis.CanvasKit ??= await initializeCanvasKit()
