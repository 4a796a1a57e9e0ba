/** The entity adapter's state for `entities`, which are already in its order. */
export function createEntityState(entities) {
  return {
    ids: entities.map(entity => entity.id),
    entities: Object.fromEntries(entities.map(entity => [entity.id, entity])),
  };
}
