import pg from 'pg';

const statementNamesBySql = new Map();

/** Makes each connection plan `sql` once. Its parameters must be positional: `$1`, `$2`. */
export function registerPreparedStatement(sql) {
  if (!statementNamesBySql.has(sql)) {
    statementNamesBySql.set(sql, `statement_${statementNamesBySql.size}`);
  }
}

/** node-postgres takes a name, which prepares a statement, and a timeout. Sequelize passes neither. */
export class PreparedStatementClient extends pg.Client {
  queryTimeoutMs;

  query(query, ...otherArguments) {
    const config =
      typeof query === 'string' ? { name: statementNamesBySql.get(query), text: query } : query;
    return super.query({ ...config, query_timeout: this.queryTimeoutMs }, ...otherArguments);
  }
}
