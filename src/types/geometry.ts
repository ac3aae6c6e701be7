export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

export interface Rectangle extends Point, Size {}

/** An axis-aligned bounding box, in the form that rbush indexes. */
export interface Bounds {
  minX: number
  minY: number
  maxX: number
  maxY: number
}
