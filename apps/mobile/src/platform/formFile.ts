export type FileToSend = { uri: string; name: string; type: string };

/** React Native streams a part from disk when given its address, which the DOM's types do not allow for. */
export async function appendFile(form: FormData, field: string, { uri, name, type }: FileToSend): Promise<void> {
  form.append(field, { uri, name, type } as unknown as Blob);
}
