// Both databases hold the same plain values: times and dates as ISO text, JSON as text, booleans as 0 or 1.
export type Flag = 0 | 1;
export type Json = string;
