import app from './app.json'
import backup from './backup.json'
import canvas from './canvas.json'
import common from './common.json'
import drawing from './drawing.json'
import editor from './editor.json'
import exports from './exports.json'
import library from './library.json'
import lock from './lock.json'
import recording from './recording.json'
import search from './search.json'
import settings from './settings.json'
import transcript from './transcript.json'

export const fr = {
  app,
  backup,
  canvas,
  common,
  drawing,
  editor,
  exports,
  library,
  lock,
  recording,
  search,
  settings,
  transcript,
}
