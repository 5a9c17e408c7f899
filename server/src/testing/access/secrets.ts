import { uploadPhoto } from "../../media/testing";
import { pdfText } from "../../reports/testing";
import type { Person } from "../person";
import type { Reply } from "../transport";
import type { ActorName } from "./cast";

interface Secret {
  /** What it is, for a failure's message. */
  label: string;
  text: string;
  readers: ActorName[];
}

function readable({ headers, bytes }: Reply): string {
  const isOurPdf = headers["content-type"]?.startsWith("application/pdf");
  return `${JSON.stringify(headers)} ${isOurPdf ? pdfText(bytes) : bytes.toString()}`;
}

/** Marker texts, each with the only people who may ever be shown it. */
export class Secrets {
  private readonly all: Secret[] = [];
  private readonly shown = new Set<Secret>();
  readonly files: Secret[] = [];

  keep(label: string, text: string, readers: ActorName[]): string {
    this.all.push({ label, text, readers });
    return text;
  }

  /** Short enough that a PDF never wraps it, and valid as a rego. */
  marker(label: string, readers: ActorName[]): string {
    return this.keep(label, `ZQ${String(this.all.length).padStart(4, "0")}`, readers);
  }

  /** Uploads a photo that exactly these people may open. Gives its key. */
  async file(label: string, uploader: Person, readers: ActorName[]): Promise<string> {
    const key = await uploadPhoto(uploader, {
      name: `${this.marker(`the name of ${label}`, readers)}.jpg`,
    });
    this.files.push({ label, text: key, readers });
    return key;
  }

  /** What this reply shows that its reader may not see. What they sent themselves is no leak. */
  leakedBy(reply: Reply, reader: ActorName, sent: string): string[] {
    const content = readable(reply);
    const found = this.all.filter(({ text }) => content.includes(text) && !sent.includes(text));
    for (const secret of found) this.shown.add(secret);
    return found.filter(({ readers }) => !readers.includes(reader)).map(({ label }) => label);
  }

  /** A marker that not even its readers were shown proves nothing. */
  neverShown(): string[] {
    return this.all.filter((secret) => !this.shown.has(secret)).map(({ label }) => label);
  }
}
