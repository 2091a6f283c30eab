import sharp from 'sharp'

export const STORY = 'They took my Frost Dragon and left the game.'

export const aPicture = (background = 'teal', width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background } })

export const reportForm = (gameUsername, { description = STORY, images = [] } = {}) => {
  const form = new FormData()
  form.append('gameUsername', gameUsername)
  form.append('description', description)
  for (const image of images) form.append('images', new Blob([image], { type: 'image/jpeg' }), 'picture.jpg')
  return form
}

/** Sends a scam report as `as`, or as a new player. */
export const sendReport = async (server, gameUsername, { as, ...fields } = {}) =>
  server.call('POST /reports', { as: as ?? (await server.addPlayer()), body: reportForm(gameUsername, fields) })

export const decide = async (server, reportId, to, from = 'pending') =>
  server.call(`POST /moderation/reports/${reportId}/decision`, {
    as: await server.addPlayer({ moderator: true }),
    body: { from, to },
  })

/** Lists a username as confirmed, and returns the report's id. */
export const confirmScammer = async (server, gameUsername, fields) => {
  const { id } = (await sendReport(server, gameUsername, fields)).body
  await decide(server, id, 'confirmed')
  return id
}

export const searchScammers = async (server, username) =>
  (await server.call(`GET /scammers?username=${encodeURIComponent(username)}`)).body.results
