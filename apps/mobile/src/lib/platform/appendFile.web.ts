import type { LocalFile } from './appendFile'

export const appendFile = async (form: FormData, field: string, { uri, name }: LocalFile): Promise<void> =>
  form.append(field, await (await fetch(uri)).blob(), name)
