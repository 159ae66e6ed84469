// iOS's share sheet has Save to Files, and a browser downloads, so there sharing is saving.
export { shareFile as keepFile } from './shareFile';

/** Only Android asks for a folder. */
export const FOLDER_ADVICE = null;
