// Spares the compiler from inferring a type for megabytes of JSON.
declare module 'world-atlas/countries-110m.json' {
  const world: unknown;
  export default world;
}
declare module 'world-atlas/countries-50m.json' {
  const world: unknown;
  export default world;
}
declare module 'world-atlas/countries-10m.json' {
  const world: unknown;
  export default world;
}
