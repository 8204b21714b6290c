from tests.moderation.helpers import list_cases, send_decision, send_report, send_reports
from tests.support.community import create_comment, create_post, create_review
from tests.support.factories import UserFactory
from tests.support.queries import record_queries


def test_groups_reports_by_target(reporters, moderator_client, post):
    send_reports(reporters[:1], post, "spam")
    send_reports(reporters[1:3], post, "abuse")

    [case] = list_cases(moderator_client)

    assert case["reasonCounts"] == [{"reason": "abuse", "count": 2}, {"reason": "spam", "count": 1}]
    assert case["reportedTexts"] == [
        {"title": post["title"], "body": post["body"], "siteName": None}
    ]
    assert "currentText" not in case


def test_pages_in_order_of_first_report(reporters, member_client, moderator_client, post):
    comment = create_comment(member_client, post)
    send_report(reporters[0], comment)
    send_report(reporters[0], post)
    send_report(reporters[1], comment)

    first_page = moderator_client.get("/moderation/cases?limit=1").json
    cases = first_page["items"] + list_cases(moderator_client, cursor=first_page["nextCursor"])

    assert [case["targetId"] for case in cases] == [comment["id"], post["id"]]


def test_shows_reported_text_after_edit(member_client, other_member_client, moderator_client, post):
    send_report(other_member_client, post)
    member_client.patch(f"/posts/{post['id']}", json={"title": "고친 제목"})

    [case] = list_cases(moderator_client)

    assert [text["title"] for text in case["reportedTexts"]] == [post["title"]]
    assert case["currentText"]["title"] == "고친 제목"


def test_shows_reported_site_name_after_edit(member_client, other_member_client, moderator_client):
    review = create_review(member_client, siteName="신고된 현장")
    send_report(other_member_client, review)
    member_client.patch(f"/posts/{review['id']}", json={"siteName": "고친 현장"})

    [case] = list_cases(moderator_client)

    assert [text["siteName"] for text in case["reportedTexts"]] == ["신고된 현장"]
    assert case["currentText"]["siteName"] == "고친 현장"


def test_shows_reported_text_after_deletion(
    member_client, other_member_client, moderator_client, post
):
    send_report(other_member_client, post)
    member_client.delete(f"/posts/{post['id']}")

    [case] = list_cases(moderator_client)

    assert (case["contentStatus"], case["reportedTexts"][0]["body"]) == ("deleted", post["body"])


def test_names_author_but_neither_reporter_nor_user_id(
    member, other_member, other_member_client, moderator_client, post
):
    send_report(other_member_client, post)

    response_text = moderator_client.get("/moderation/cases").text

    assert f'"{member.nickname}"' in response_text
    for secret in (other_member.nickname, other_member.id, member.id):
        assert f'"{secret}"' not in response_text


def test_summary_counts_open_cases_only(reporters, member_client, moderator_client, post):
    send_reports(reporters[:2], post)
    send_decision(moderator_client, "hide", create_post(member_client), reason="spam")

    assert moderator_client.get("/moderation/summary").json == {"openCaseCount": 1}


def test_query_count_is_constant(create_client, member_client, moderator_client):
    def count_queries_after_adding(case_count):
        for _ in range(case_count):
            send_report(member_client, create_post(create_client(UserFactory())))
        with record_queries() as statements:
            list_cases(moderator_client)
        return len(statements)

    assert count_queries_after_adding(1) == count_queries_after_adding(5)
