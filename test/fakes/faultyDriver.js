const WRITE_PATTERN = /^\s*(INSERT|REPLACE|UPDATE|DELETE)/;
const READ_PATTERN = /^\s*SELECT/;

/** Wraps `driver` so that a test can fail, delay or observe its SQL. */
export function createFaultyDriver(driver) {
  let beforeSql = () => {};

  const intercept = (method) => async (sql, parameters) => {
    await beforeSql(sql, parameters);
    return method(sql, parameters);
  };

  /** `interceptor(sql, parameters)` runs before each call, which waits for it and fails when it throws. */
  function setInterceptor(interceptor) {
    beforeSql = interceptor;
  }

  function failMatchingSql(pattern) {
    setInterceptor((sql) => {
      if (pattern.test(sql)) throw new Error("disk I/O error");
    });
  }

  return {
    ...driver,
    async openConnection(fileName) {
      const connection = await driver.openConnection(fileName);
      return {
        executeScript: intercept(connection.executeScript),
        runStatement: intercept(connection.runStatement),
        selectRows: intercept(connection.selectRows),
        close: connection.close,
      };
    },
    setInterceptor,
    failMatchingSql,
    failWrites: () => failMatchingSql(WRITE_PATTERN),
    failReads: () => failMatchingSql(READ_PATTERN),
    clearFaults: () => setInterceptor(() => {}),
  };
}
