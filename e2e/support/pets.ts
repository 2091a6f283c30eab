import { aPet } from '../../apps/server/src/testing/ownedThings'

/** Adds "Pet 0", "Pet 1" and so on. The tracker lists the last first. */
export const addPets = async (server, as, count, fields) => {
  const pets = Array.from({ length: count }, (_, n) => aPet({ nickname: `Pet ${n}`, ...fields }))
  for (const body of pets) await server.call('PUT /pets', { as, body })
  return pets
}
