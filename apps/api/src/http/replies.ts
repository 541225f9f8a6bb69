/** JSON that has passed its allow-list already, when it was prepared. It must hold no member data. */
export class PreparedJson {
  constructor(readonly body: string | Buffer) {}
}

export interface FileReply {
  folder: string;
  name: string;
}
