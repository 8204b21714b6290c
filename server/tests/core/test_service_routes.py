def test_health_check_answers_ok(visitor_client):
    assert visitor_client.get("/health").json == {"status": "ok"}


def test_operator_info_comes_from_the_settings(visitor_client, settings):
    assert visitor_client.get("/operator-info").json == {
        "name": settings.operator_name,
        "contact": settings.operator_email,
        "filingNumber": settings.operator_filing_number,
    }


def test_responses_forbid_caching(member_client):
    assert member_client.get("/me").headers["Cache-Control"] == "no-store"
