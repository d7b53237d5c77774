import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useMediaWords } from '../../i18n/words/media';
import { currentUser } from '../../stores/session';
import { createUserStore } from '../../stores/userStore';
import { registerUnsent } from '../account';
import { isTemporary, request } from '../api';
import { onBackOnline } from '../connection';
import { findHeld, holdForUpload, releaseHeld } from './folders';
import type { PickedFile } from './picked';

export type UploadDraft = {
  file: PickedFile;
  /** An album, or a group for its album of the day. */
  target: { albumId: string } | { groupId: string };
  childIds: string[];
  /** The person has allowed this video to go without Wi-Fi. */
  anyNetwork: boolean;
};

export type QueuedUpload = UploadDraft & {
  clientId: string;
  failure?: { reason: string; temporary: boolean };
};

/** Outlives a restart. An upload leaves it only by arriving or by being removed. */
export const useUploads = createUserStore('uploads', { queue: [] as QueuedUpload[] });
export const useTransfer = create(() => ({ onWifi: false, clientId: '', progress: 0 }));

const queue = () => useUploads.getState().queue;

const change = (clientId: string, changes: Partial<QueuedUpload>) =>
  useUploads.setState({
    queue: queue().map((one) => (one.clientId === clientId ? { ...one, ...changes } : one)),
  });

export const waitsForWifi = ({ file, anyNetwork }: UploadDraft, onWifi: boolean) =>
  file.type === 'video' && !anyNetwork && !onWifi;

export const mayGo = (upload: QueuedUpload, onWifi = useTransfer.getState().onWifi) =>
  !upload.failure && !waitsForWifi(upload, onWifi);

export async function queueUploads(drafts: UploadDraft[]) {
  const owner = currentUser()?.id;
  const added = await Promise.all(
    drafts.map(async (draft) => {
      const clientId = randomUUID();
      return { ...draft, clientId, file: await holdForUpload(clientId, draft.file) };
    }),
  );
  if (currentUser()?.id === owner) useUploads.setState({ queue: [...queue(), ...added] });
}

export const retryUpload = ({ clientId }: QueuedUpload) => change(clientId, { failure: undefined });
export const allowAnyNetwork = ({ clientId }: QueuedUpload) =>
  change(clientId, { anyNetwork: true });

export function dropUpload({ clientId, file }: QueuedUpload) {
  useUploads.setState({ queue: queue().filter((one) => one.clientId !== clientId) });
  releaseHeld(file);
}

async function send({ clientId, target, childIds, file: held }: QueuedUpload, signal: AbortSignal) {
  const file = findHeld(held);
  if (!file) throw new Error(useMediaWords.t('lost'));
  const form = { ...target, clientId, childIds: JSON.stringify(childIds) };
  const onProgress = (progress: number) => useTransfer.setState({ progress });
  await request('POST /media', { form, file }, { signal, onProgress });
}

/** Sends one at a time until the returned function is called. `onSettled` follows each attempt. */
export function runUploads(onSettled: (arrived: boolean) => void) {
  let current: { clientId: string; stop: AbortController } | null = null;
  let running = true;

  async function attempt(upload: QueuedUpload) {
    const { clientId } = upload;
    const stop = new AbortController();
    current = { clientId, stop };
    useTransfer.setState({ clientId, progress: 0 });
    const error = await send(upload, stop.signal).catch((failure: Error) => failure);
    if (!error) dropUpload(upload);
    if (error && !stop.signal.aborted) {
      change(clientId, { failure: { reason: error.message, temporary: isTemporary(error) } });
    }
    if (!error || !stop.signal.aborted) onSettled(!error);
    current = null;
    useTransfer.setState({ clientId: '', progress: 0 });
    advance();
  }

  // A transfer stops when its upload is removed, or when Wi-Fi goes in the middle of a video.
  function advance() {
    const ready = running ? queue().filter((upload) => mayGo(upload)) : [];
    if (!current) return ready[0] && void attempt(ready[0]);
    const active = queue().find(({ clientId }) => clientId === current?.clientId);
    if (!running || !active || waitsForWifi(active, useTransfer.getState().onWifi)) {
      current.stop.abort();
    }
  }

  const retryTemporary = () => queue().forEach((one) => one.failure?.temporary && retryUpload(one));
  const stops = [
    useUploads.subscribe(advance),
    NetInfo.addEventListener(({ type }) => {
      useTransfer.setState({ onWifi: ['wifi', 'ethernet'].includes(type) });
      advance();
    }),
    onBackOnline(retryTemporary),
    registerUnsent(() => queue().length > 0),
  ];
  retryTemporary();
  advance();
  return () => {
    running = false;
    stops.forEach((stop) => stop());
    advance();
  };
}
