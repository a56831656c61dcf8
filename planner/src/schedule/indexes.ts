/** A number that the type checker won't mix up with another kind of index. */
type Index<Kind extends string> = number & { readonly indexOf?: Kind };

export type StationIndex = Index<'station'>;
export type StopIndex = Index<'stop'>;
export type LineIndex = Index<'line'>;
export type ServiceIndex = Index<'service'>;
export type CourseIndex = Index<'course'>;
export type CallIndex = Index<'call'>;
export type TripIndex = Index<'trip'>;
export type LinkIndex = Index<'link'>;
/** A service type or headsign, in a table of texts that the planner never sees. */
export type LabelIndex = Index<'label'>;

/** A call's place in its trip, from 0. Loops call at a station twice, so stations won't do. */
export type Position = Index<'position'>;

/** Seconds after the start of a service day; past 24:00 for trains after midnight. */
export type Seconds = number;

/** A typed array that is read by one kind of index and holds one kind of value. */
export type Column<I extends number, V extends number = number> = Readonly<
  Record<I, V>
> &
  Iterable<V> & {
    readonly length: number;
    subarray(start: number, end: number): Column<number, V>;
  };
