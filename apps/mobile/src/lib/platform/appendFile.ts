export interface LocalFile {
  uri: string
  name: string
  type: string
}

/** React Native's FormData reads a file from its URI. */
export const appendFile = async (form: FormData, field: string, file: LocalFile): Promise<void> =>
  form.append(field, file as unknown as Blob)
