UPDATE leads SET last_name = ''
WHERE lower(last_name) = lower(email) OR last_name = phone
  OR (source = 'social' AND last_name IN ('Facebook lead', 'LinkedIn lead'));
