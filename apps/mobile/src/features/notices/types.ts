/** The shape of notices.json, which `npm run notices` writes. */
export interface Notices {
  notices: {
    names: string[];
    licence: string;
    /** Indexes into `paragraphs`, since most licences share all but their first lines. */
    body: number[];
  }[];
  paragraphs: string[];
}
