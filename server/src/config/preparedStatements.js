import pg from 'pg';

const statementNamesBySql = new Map();

/** Makes each connection plan `sql` once. Its parameters must be positional: `$1`, `$2`. */
export function registerPreparedStatement(sql) {
  if (!statementNamesBySql.has(sql)) {
    statementNamesBySql.set(sql, `statement_${statementNamesBySql.size}`);
  }
}

/** node-postgres prepares a statement that has a name, and Sequelize has no option to pass one. */
export class PreparedStatementClient extends pg.Client {
  query(query, ...otherArguments) {
    const name = statementNamesBySql.get(query);
    return super.query(name ? { name, text: query } : query, ...otherArguments);
  }
}
