// Field schemas that several records and requests share.
import { number, string } from "yup";

export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const idSchema = string()
  .strict()
  .required()
  .matches(ID_PATTERN, "${path} must be a lower-case UUID");

/** A fractional index. Compare by code unit, then by id. */
export const sortKeySchema = string()
  .strict()
  .max(2000)
  .matches(/^[0-9A-Za-z]+$/, "${path} must be a base-62 fractional index");

export const counterSchema = number()
  .strict()
  .required()
  .integer()
  .min(0)
  .max(2 ** 31 - 1);
