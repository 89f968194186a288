import { appendFile, type FileToSend } from '@/platform/formFile';
import { toFailure } from './failure';
import { request } from './request';

/** Posts a file after its fields, and answers as an endpoint's `queryFn` must. */
export async function postFile<Answer>(url: string, file: FileToSend, fields: Record<string, string | undefined> = {}) {
  try {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) if (value) body.append(name, value);
    await appendFile(body, 'file', file);
    return {
      data: await request<Answer>({ url, method: 'POST', body }, { identity: file.uri + JSON.stringify(fields) }),
    };
  } catch (error) {
    return { error: toFailure(error) };
  }
}
