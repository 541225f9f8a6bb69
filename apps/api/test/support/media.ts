import { readdir } from 'node:fs/promises';
import type { MediaType } from '@pet-friends/contracts/media';
import { samplePhoto } from './samples';
import type { TestMember, TestServer } from './test-server';
import { sampleVideo } from './videos';

/** The key of an upload that must succeed. */
export async function uploadedKey(member: Pick<TestMember, 'upload'>, content: Uint8Array) {
  const { status, text } = await member.upload(content);
  if (status !== 200) throw new Error(`POST /media: ${status} ${text}`);
  return (JSON.parse(text) as { key: string }).key;
}

export async function sampleKey(member: Pick<TestMember, 'upload'>, type: MediaType = 'photo') {
  return uploadedKey(member, await (type === 'photo' ? samplePhoto() : sampleVideo()));
}

export async function download(
  { url }: { url: string },
  key: string,
  headers?: Record<string, string>,
) {
  const response = await fetch(`${url}/media/${key}`, { headers });
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, bytes };
}

/** Every file in the data folder, and every unfinished upload, but for the database. */
export async function filesOnDisk({ dataDir }: TestServer) {
  const names = await readdir(dataDir, { recursive: true });
  return names.filter((name) => /^incoming.|\.(jpg|mp4)$/.test(name));
}
