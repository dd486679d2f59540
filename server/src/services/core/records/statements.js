import pg from 'pg';
import { DatabaseError } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { runInStatementShare } from './poolShares.js';

// Our own SQL goes to the driver, on Sequelize's connections. `sequelize.query` cannot name a
// statement, and copies its options and every row.

/**
 * @typedef {object} Statement
 * @property {string} text SQL with positional parameters.
 * @property {string[]} parameterNames
 * @property {string} [name] Makes each connection plan the statement once.
 */

const PARAMETER_PATTERN = /\B\$(\$|\w+)/g;

/**
 * @param {string} sql It has `$name` for a parameter, and `$$` for a dollar sign.
 * @returns {Statement}
 */
export function parseStatement(sql) {
  const parameterNames = [];
  const text = sql.replace(PARAMETER_PATTERN, (_match, name) => {
    if (name === '$') {
      return name;
    }
    if (!parameterNames.includes(name)) {
      parameterNames.push(name);
    }
    return `$${parameterNames.indexOf(name) + 1}`;
  });
  return { text, parameterNames };
}

function getParameterValue(parameters, name) {
  const value = parameters[name];
  if (value === undefined) {
    throw new TypeError(`SQL parameter "${name}" has no value`);
  }
  // PostgreSQL's text cannot hold a NUL character. A model's own methods store it in this form.
  return typeof value === 'string' ? value.replaceAll('\0', '\\0') : value;
}

async function queryConnection(connection, { name, text }, values) {
  try {
    const { rows } = await connection.query({ name, text }, values);
    return rows;
  } catch (error) {
    // After a timeout, a lost socket or a FATAL error, the pool must not reuse the connection.
    if (!(error instanceof pg.DatabaseError) || error.severity === 'FATAL') {
      connection.end();
    }
    throw new DatabaseError(error, { stack: error.stack });
  }
}

async function queryPool(statement, values) {
  const connection = await sequelize.connectionManager.getConnection({ type: 'write' });
  try {
    return await queryConnection(connection, statement, values);
  } finally {
    sequelize.connectionManager.releaseConnection(connection);
  }
}

/** @param {Statement} statement */
export async function runStatement(context, statement, parameters) {
  const values = statement.parameterNames.map((name) => getParameterValue(parameters, name));

  const { transaction } = context;
  if (!transaction) {
    return runInStatementShare(context, () => queryPool(statement, values));
  }
  if (transaction.finished) {
    throw new Error(`context.transaction has ended with a ${transaction.finished}`);
  }
  return queryConnection(transaction.connection, statement, values);
}
