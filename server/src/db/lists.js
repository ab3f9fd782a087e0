// Many records in one statement, as `unnest` takes them.

// One array for each key.
export const columnsOf = (records, keys) => keys.map(key => records.map(record => record[key]))

// A list whose length the planner is not shown, or it would plan a prepared statement every time.
export const listParameter = (number, type) => `(SELECT $${number}::${type}[])`
