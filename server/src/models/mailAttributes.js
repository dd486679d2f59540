import { DataTypes } from 'sequelize';

/** The columns that ticket messages and email activities have in common. */
export const MAIL_ATTRIBUTES = {
  direction: DataTypes.TEXT,
  attachments: DataTypes.JSONB,
  mail: DataTypes.JSONB,
  mailMessageId: DataTypes.TEXT,
  deliveryStatus: DataTypes.TEXT,
  deliveryError: DataTypes.TEXT,
  recipientDeliveries: DataTypes.JSONB,
};
