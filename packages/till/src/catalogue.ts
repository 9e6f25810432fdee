import {
  catalogueApi,
  chunks,
  refusalFor,
  fold,
  gtinsOf,
  searchWords,
  takingTurns,
  type Product,
  type Refusal,
} from '@companion/core';
import { z } from 'zod';

import { idOfEntry, Page, readProduct, toEntry, type Column } from './catalogue-page';
import { readStored } from './records';

import type { Ports } from './ports';

const PAGE_SIZE = 1000;
const position = z.object({
  v: z.literal(1),
  revision: z.int(),
  epoch: z.string(),
  pages: z.int(),
});

export class Catalogue {
  /** Changes whenever the products do. */
  revision = 0;
  private epoch = '';
  private pages: Page[] = [];
  private readonly parsed = new Map<string, Product | undefined>();
  private readonly known = new Map<string, Product | undefined>();
  private readonly inTurn = takingTurns();

  constructor(private readonly ports: Pick<Ports, 'pages' | 'api'>) {}

  async load(): Promise<void> {
    const { pages } = this.ports;
    const saved = readStored(position, await pages.get('position'));
    if (!saved) return;
    const texts = await Promise.all(
      Array.from({ length: saved.pages }, (_, n) => pages.get(`${n}`)),
    );
    // With a page missing the catalogue counts as never fetched, and the next contact brings it.
    if (texts.includes(undefined)) return;
    ({ revision: this.revision, epoch: this.epoch } = saved);
    this.pages = texts.map((text = '') => new Page(text));
  }

  isAt(revision: number, epoch: string): boolean {
    return revision === this.revision && epoch === this.epoch;
  }

  search(query: string, limit: number): Product[] {
    return this.find(
      'words',
      searchWords(query).sort((a, b) => b.length - a.length),
      limit,
    );
  }

  byId(id: string): Product | undefined {
    if (!this.known.has(id)) this.known.set(id, this.find('codes', [`\t${id}\t`], 1)[0]);
    return this.known.get(id);
  }

  /** By SKU or barcode exactly, then as a GTIN. `type` is the symbology, where a camera names it. */
  byCode(code: string, type?: string): Product[] {
    const lookUp = (text: string): Product[] =>
      text ? this.find('codes', [`\t${text}\t`], 10) : [];
    const exact = lookUp(fold(code));
    return exact.length > 0 ? exact : [...new Set(gtinsOf(code, type).flatMap(lookUp))];
  }

  /** Fetches what changed. `progress` runs from 0 to 1. */
  refresh(progress?: (share: number) => void): Promise<Refusal | undefined> {
    return this.inTurn(() => this.download(progress));
  }

  private find(column: Column, words: string[], limit: number): Product[] {
    const found: string[] = [];
    for (const page of this.pages) found.push(...page.matches(column, words, limit - found.length));
    return found.flatMap((json) => {
      if (!this.parsed.has(json)) this.parsed.set(json, readProduct(json));
      return this.parsed.get(json) ?? [];
    });
  }

  private async download(progress?: (share: number) => void): Promise<Refusal | undefined> {
    const changes = new Map<string, Product>();
    let { revision, epoch } = this;
    let problem: Refusal | undefined;
    for (let remaining = 1; remaining > 0;) {
      const reply = await this.ports.api.attempt(catalogueApi.changes, {
        query: { after: revision },
      });
      if (!reply.ok) {
        problem = refusalFor(reply.problem);
        break;
      }
      const restored = reply.value.epoch !== epoch && revision > 0;
      epoch = reply.value.epoch;
      if (restored) {
        revision = 0;
        changes.clear();
        continue;
      }
      for (const item of reply.value.items) changes.set(item.id, item);
      ({ revision, remaining } = reply.value);
      progress?.(changes.size / (changes.size + remaining || 1));
    }
    // What has arrived is kept, so a broken download resumes.
    if (this.isAt(revision, epoch) || (problem && changes.size === 0)) return problem;
    return this.store(changes, revision, epoch).then(
      () => problem,
      () => ({ code: 'storage' }),
    );
  }

  private async store(
    changes: Map<string, Product>,
    revision: number,
    epoch: string,
  ): Promise<void> {
    const kept = (epoch === this.epoch ? this.pages : [])
      .flatMap((page) => page.entries())
      .filter((entry) => !changes.has(idOfEntry(entry)));
    const added = [...changes.values()].map(toEntry);
    const pages = chunks([...kept, ...added].sort(), PAGE_SIZE).map(Page.of);
    const writes = Array.from(
      { length: Math.max(pages.length, this.pages.length) },
      (_, index): [string, string | null] => [`${index}`, pages[index]?.text ?? null],
    );
    await this.ports.pages.save([
      ...writes.filter(([, text], index) => text !== this.pages[index]?.text),
      ['position', JSON.stringify({ v: 1, revision, epoch, pages: pages.length })],
    ]);
    Object.assign(this, { pages, revision, epoch });
    this.known.clear();
  }
}
