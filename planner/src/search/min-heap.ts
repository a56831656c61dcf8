/** A binary heap of small whole numbers, each with a whole-number priority. */
export class MinHeap {
  size = 0;
  private readonly priorities: Int32Array;
  private readonly items: Int32Array;

  constructor(capacity: number) {
    this.priorities = new Int32Array(capacity);
    this.items = new Int32Array(capacity);
  }

  get leastPriority(): number {
    return this.priorities[0];
  }

  push(item: number, priority: number): void {
    const { priorities, items } = this;
    let hole = this.size++;
    while (hole > 0) {
      const parent = (hole - 1) >> 1;
      if (priorities[parent] <= priority) break;
      priorities[hole] = priorities[parent];
      items[hole] = items[parent];
      hole = parent;
    }
    priorities[hole] = priority;
    items[hole] = item;
  }

  pop(): number {
    const { priorities, items } = this;
    const least = items[0];
    const size = --this.size;
    const priority = priorities[size];
    let hole = 0;
    for (let child = 1; child < size; child = 2 * hole + 1) {
      if (child + 1 < size && priorities[child + 1] < priorities[child]) {
        child++;
      }
      if (priority <= priorities[child]) break;
      priorities[hole] = priorities[child];
      items[hole] = items[child];
      hole = child;
    }
    priorities[hole] = priority;
    items[hole] = items[size];
    return least;
  }
}
