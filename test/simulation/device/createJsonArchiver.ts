/** Stores the entries as JSON. zip.js compresses on Node's thread pool, whose timing no seed controls. */
export function createJsonArchiver(fileStore) {
  return {
    async createArchive({ archivePath, directory }) {
      const entries = []
      for (const { path } of await fileStore.listFiles(directory)) {
        const content = Buffer.from(await fileStore.readBytes(path)).toString('base64')
        entries.push([path.slice(directory.length + 1), content])
      }
      await fileStore.writeText(archivePath, JSON.stringify(entries))
    },
    inspectArchive: async (archivePath) => ({
      status: 'readable',
      isEncrypted: false,
      uncompressedByteSize: await fileStore.getByteSize(archivePath),
    }),
    async extractArchive({ archivePath, directory }) {
      for (const [name, content] of JSON.parse(await fileStore.readText(archivePath)))
        await fileStore.writeBytes(`${directory}/${name}`, Buffer.from(content, 'base64'))
      return 'extracted'
    },
  }
}
