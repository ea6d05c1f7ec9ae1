import { senderNameSchema } from '../../api/sharingSchemas';
import type { Poster } from '../../storage/schema/posters';
import { findTitleProblem } from '../nights';

/** What the user chooses in the composer. */
export interface PosterDraft {
  title: string;
  factId: string;
  userName: string;
  showAppMention: boolean;
}

export function toDraft({ title, factId, userName, showAppMention }: Poster): PosterDraft {
  return { title, factId, userName: userName ?? '', showAppMention };
}

export function areDraftsEqual(first: PosterDraft, second: PosterDraft): boolean {
  return (
    first.title.trim() === second.title.trim() &&
    first.userName.trim() === second.userName.trim() &&
    first.factId === second.factId &&
    first.showAppMention === second.showAppMention
  );
}

export function isUserNameValid(userName: string): boolean {
  return userName.trim() === '' || senderNameSchema.safeParse(userName).success;
}

export function isDraftValid({ title, userName }: PosterDraft): boolean {
  return findTitleProblem(title) === null && isUserNameValid(userName);
}
