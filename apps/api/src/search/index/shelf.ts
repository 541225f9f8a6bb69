import type { Outline } from '@pet-friends/core/outline';
import { LRUCache } from 'lru-cache';

const PAGE_BYTES = 2 ** 20;
/** About 20 MB, and more than the parks of a large city have. */
const MOST_READ_CORNERS = 300_000;

/**
 * Text as UTF-8 in large pages, outside the JavaScript heap. Nothing is ever moved, which would
 * take twice the memory, so the old text of a renamed venue stays until the server restarts.
 */
export class Shelf {
  /** Those that were read lately, by address. */
  readonly outlines = new LRUCache<number, Outline>({
    maxSize: MOST_READ_CORNERS,
    sizeCalculation: (outline) => outline.reduce((sum, ring) => sum + ring.length, 1),
  });
  private readonly pages: Buffer[] = [];
  private used = PAGE_BYTES;

  /** Stores two texts, one straight after the other. */
  put(first: string, second: string): [address: number, firstBytes: number, secondBytes: number] {
    // A UTF-16 unit takes at most three bytes.
    const mostBytes = 3 * (first.length + second.length);
    if (this.used + mostBytes >= PAGE_BYTES) {
      this.pages.push(Buffer.allocUnsafeSlow(Math.max(PAGE_BYTES, mostBytes)));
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
    const start = (address % PAGE_BYTES) + skipBytes;
    return this.pageAt(address).toString('utf8', start, start + bytes);
  }

  copy(address: number, bytes: number, target: Buffer, at: number): number {
    const start = address % PAGE_BYTES;
    return this.pageAt(address).copy(target, at, start, start + bytes);
  }

  private pageAt(address: number): Buffer {
    return this.pages[Math.floor(address / PAGE_BYTES)] as Buffer;
  }
}
