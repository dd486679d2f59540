UPDATE leads SET last_name = '' WHERE lower(last_name) = lower(email) OR last_name = phone;
