import { useRef } from 'react';
import * as z from 'zod/mini';
import type { Role } from '../../../domain/records/user';
import { useServerAction } from '../../components/useServerAction';
import type { ThreadAddress } from '../../services/backend';
import { useDeviceValue } from '../../store/deviceValueHooks';
import { useServices } from '../../store/StoresProvider';

/** `id` changes with `text`, so a retry of unchanged text cannot create a second message. */
const draftSchema = z.object({ id: z.string(), text: z.string() });

interface MessageDraft {
  text: string;
  setText(text: string): void;
  /** Resolves to whether the message was sent. The text stays until it was. */
  sendDraft(): Promise<boolean>;
  isSending: boolean;
  errorMessage: string | null;
}

export function useMessageDraft(thread: ThreadAddress, senderRole: Role): MessageDraft {
  const { chat, createId } = useServices();
  const storageKey = `chatDraft/${thread.teacherId}/${thread.familyId}`;
  const [draft, setDraft] = useDeviceValue(storageKey, draftSchema);
  const { runAction, isPending, errorMessage, clearError } = useServerAction();
  const text = draft?.text ?? '';
  const latestText = useRef(text);

  function setText(nextText: string): void {
    latestText.current = nextText;
    setDraft(nextText === '' ? null : { id: createId(), text: nextText });
    clearError();
  }

  async function sendDraft(): Promise<boolean> {
    if (!draft) return false;
    return runAction(async () => {
      await chat.sendMessage(thread, { id: draft.id, senderRole, body: text.trim() });
      // Text that was typed during the request starts the next draft.
      const typedText = latestText.current;
      if (typedText.startsWith(text)) setText(typedText.slice(text.length).trimStart());
    });
  }

  return { text, setText, sendDraft, isSending: isPending, errorMessage };
}
