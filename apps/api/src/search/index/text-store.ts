import type { Outline } from '@pet-friends/core/outline';
import { LRUCache } from 'lru-cache';

const PAGE_BITS = 20;
const PAGE_BYTES = 2 ** PAGE_BITS;
const WITHIN_PAGE = PAGE_BYTES - 1;
const STRIDE = Float64Array.BYTES_PER_ELEMENT;
/** About 20 MB, and more than the parks of a large city have. */
const MOST_READ_CORNERS = 300_000;

/**
 * Text as UTF-8 in large pages, outside the JavaScript heap. Nothing is ever moved, which would
 * take twice the memory, so the old text of a renamed venue stays until the server restarts.
 */
export class TextStore {
  /** Those that were read lately, by address. */
  readonly outlines = new LRUCache<number, Outline>({
    maxSize: MOST_READ_CORNERS,
    sizeCalculation: (outline) => outline.reduce((sum, ring) => sum + ring.length, 1),
  });
  /** Only there so that the compiler keeps the reads of `prefetch`. */
  prefetched = 0;
  private readonly pages: Buffer[] = [];
  private readonly views: DataView[] = [];
  private used = PAGE_BYTES;

  /** Stores two texts, one straight after the other. */
  put(first: string, second: string): [address: number, firstBytes: number, secondBytes: number] {
    // A UTF-16 unit takes at most three bytes.
    const mostBytes = 3 * (first.length + second.length) + STRIDE;
    if (this.used + mostBytes >= PAGE_BYTES) {
      const page = Buffer.alloc(Math.max(PAGE_BYTES, mostBytes));
      this.pages.push(page);
      this.views.push(new DataView(page.buffer));
      this.used = 0;
    }
    const address = (this.pages.length - 1) * PAGE_BYTES + this.used;
    const page = this.pageAt(address);
    const firstBytes = page.write(first, this.used);
    const secondBytes = page.write(second, this.used + firstBytes);
    this.used += firstBytes + secondBytes;
    return [address, firstBytes, secondBytes];
  }

  read(address: number, skipBytes: number, bytes: number): string {
    const start = (address & WITHIN_PAGE) + skipBytes;
    return this.pageAt(address).toString('utf8', start, start + bytes);
  }

  firstByte(address: number): number {
    return this.pageAt(address)[address & WITHIN_PAGE] as number;
  }

  /** Has the processor load a text that will soon be copied. */
  prefetch(address: number, bytes: number): void {
    const [page, start] = [this.pageAt(address), address & WITHIN_PAGE];
    this.prefetched =
      (page[start] as number) |
      (page[start + (bytes >> 1)] as number) |
      (page[start + bytes] as number);
  }

  /**
   * Eight bytes at a time, and so up to seven too many: `Buffer.copy` costs more than a label does.
   * No eight bytes of UTF-8 spell a NaN, the one float that might change on the way.
   */
  copy(address: number, bytes: number, target: DataView, at: number): number {
    const page = this.views[address >>> PAGE_BITS] as DataView;
    const start = address & WITHIN_PAGE;
    for (let done = 0; done < bytes; done += STRIDE) {
      target.setFloat64(at + done, page.getFloat64(start + done, true), true);
    }
    return bytes;
  }

  private pageAt(address: number): Buffer {
    return this.pages[address >>> PAGE_BITS] as Buffer;
  }
}
