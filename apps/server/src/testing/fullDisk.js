import fs from 'node:fs'

// Loaded into a server process with `--import`. From a SIGUSR2 on, each write to a file fails as on a full disk.
process.on('SIGUSR2', () => {
  const { writeSync } = fs
  fs.writeSync = (descriptor, ...rest) => {
    if (descriptor > 2) throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' })
    return writeSync(descriptor, ...rest)
  }
})
