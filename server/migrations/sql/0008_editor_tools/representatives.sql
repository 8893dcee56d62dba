-- Editors' only access to accounts. It lists no grower: INSERT promotes the account with that
-- email, UPDATE changes its public details, and DELETE demotes it.

CREATE VIEW representative WITH (security_barrier) AS
SELECT id, email, name, job_title, photo_url, is_default_inbox
FROM user_account WHERE role = 'rep';

CREATE FUNCTION promote_representative() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    account_email text := lower(btrim(NEW.email));
BEGIN
    UPDATE user_account
    SET role = 'rep',
        job_title = coalesce(NEW.job_title, job_title),
        photo_url = coalesce(NEW.photo_url, photo_url),
        is_default_inbox = coalesce(NEW.is_default_inbox, is_default_inbox)
    WHERE email = account_email
    RETURNING id, email, name, job_title, photo_url, is_default_inbox INTO NEW;
    IF NOT FOUND THEN
        PERFORM raise_violation('representative_must_register_in_the_app_first',
                                format('No account has the email %L.', account_email));
    END IF;
    RETURN NEW;
END $$;

CREATE FUNCTION demote_representative() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE user_account SET role = 'user' WHERE id = OLD.id;
    RETURN OLD;
END $$;

REVOKE EXECUTE ON FUNCTION promote_representative, demote_representative FROM PUBLIC;

CREATE TRIGGER promote_representative INSTEAD OF INSERT ON representative
FOR EACH ROW EXECUTE FUNCTION promote_representative();
CREATE TRIGGER demote_representative INSTEAD OF DELETE ON representative
FOR EACH ROW EXECUTE FUNCTION demote_representative();

-- Raises for an unknown email, where a subquery would give NULL and silently unassign a region.
CREATE FUNCTION get_representative_id(account_email text) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
DECLARE
    representative_id uuid := (SELECT id FROM representative WHERE email = lower(btrim(account_email)));
BEGIN
    IF representative_id IS NULL THEN
        PERFORM raise_violation('region_rep_id_must_be_a_representative',
                                format('No representative has the email %L.', account_email));
    END IF;
    RETURN representative_id;
END $$;
