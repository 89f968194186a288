export type FileToSend = { uri: string; name: string; type: string };

export async function appendFile(form: FormData, field: string, { uri, name, type }: FileToSend): Promise<void> {
  const bytes = await (await fetch(uri)).blob();
  form.append(field, new Blob([bytes], { type }), name);
}
