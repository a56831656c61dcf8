/** A growing column of whole numbers, at half the memory of an array. */
export class IntList {
  private buffer = new Int32Array(1024);
  length = 0;

  push(value: number): void {
    if (this.length === this.buffer.length) {
      const larger = new Int32Array(this.length * 2);
      larger.set(this.buffer);
      this.buffer = larger;
    }
    this.buffer[this.length++] = value;
  }

  at(place: number): number {
    return this.buffer[place];
  }

  get values(): Int32Array {
    return this.buffer.subarray(0, this.length);
  }
}
