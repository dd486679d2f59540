import pg from 'pg';

/** node-postgres takes a timeout for each query, which Sequelize cannot pass. */
export class DatabaseClient extends pg.Client {
  /** Replaces the pool's `query_timeout` while it is set. */
  queryTimeoutMs = null;

  query(query, ...otherArguments) {
    if (!this.queryTimeoutMs) {
      return super.query(query, ...otherArguments);
    }

    const config = typeof query === 'string' ? { text: query } : query;
    return super.query({ query_timeout: this.queryTimeoutMs, ...config }, ...otherArguments);
  }
}
