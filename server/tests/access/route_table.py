"""The expected access to every route. A new route needs a line in `ACCESS_BY_ROUTE`."""

from typing import NamedTuple

ALLOWED = "allowed"


class Access(NamedTuple):
    """`ALLOWED` or the error code, per role. `member` owns the resources in the URL."""

    visitor: str
    member: str
    other_member: str
    suspended: str
    moderator: str


PUBLIC = Access(ALLOWED, ALLOWED, ALLOWED, ALLOWED, ALLOWED)
ANY_MEMBER = Access("unauthorized", ALLOWED, ALLOWED, ALLOWED, ALLOWED)
ACTIVE_MEMBER = Access("unauthorized", ALLOWED, ALLOWED, "account_suspended", ALLOWED)
AUTHOR = Access("unauthorized", ALLOWED, "forbidden", "forbidden", "forbidden")
ACTIVE_AUTHOR = Access("unauthorized", ALLOWED, "forbidden", "account_suspended", "forbidden")
WINNER = Access("unauthorized", ALLOWED, "not_found", "not_found", "not_found")
MODERATOR = Access("unauthorized", "forbidden", "forbidden", "forbidden", ALLOWED)

ACCESS_BY_ROUTE = {
    "GET /health": PUBLIC,
    "GET /operator-info": PUBLIC,
    # Accounts
    "GET /auth/nickname-availability": PUBLIC,
    "POST /auth/register": PUBLIC,
    "POST /auth/login": PUBLIC,
    "GET /me": ANY_MEMBER,
    "PATCH /me": ACTIVE_MEMBER,
    "DELETE /me": ANY_MEMBER,
    # Community
    "GET /posts": PUBLIC,
    "POST /posts": ACTIVE_MEMBER,
    "GET /posts/{post_id}": PUBLIC,
    "PATCH /posts/{post_id}": ACTIVE_AUTHOR,
    "DELETE /posts/{post_id}": AUTHOR,
    "PUT /posts/{post_id}/like": ACTIVE_MEMBER,
    "DELETE /posts/{post_id}/like": ACTIVE_MEMBER,
    "GET /me/posts": ANY_MEMBER,
    "GET /posts/{post_id}/comments": PUBLIC,
    "POST /comments": ACTIVE_MEMBER,
    "DELETE /comments/{comment_id}": AUTHOR,
    "POST /images": ACTIVE_MEMBER,
    "GET /images/{file_name}": PUBLIC,
    # Sites
    "GET /sites": PUBLIC,
    "GET /sites/{site_id}": PUBLIC,
    "POST /sites/{site_id}/merge": MODERATOR,
    # Jobs
    "GET /regions": PUBLIC,
    "GET /jobs": PUBLIC,
    "GET /jobs/{job_id}": PUBLIC,
    "GET /job-sources": MODERATOR,
    # Tickets and draws
    "POST /checkin": ACTIVE_MEMBER,
    "GET /tickets/week": ANY_MEMBER,
    "GET /draws": PUBLIC,
    "GET /draws/current": PUBLIC,
    "GET /draws/{week_id}": PUBLIC,
    "GET /draws/{week_id}/entries": PUBLIC,
    "GET /draws/{week_id}/entries.txt": PUBLIC,
    "PUT /draws/{week_id}/prize": MODERATOR,
    "PUT /draws/{week_id}/result": MODERATOR,
    "POST /draws/{week_id}/fetch": MODERATOR,
    "GET /draw-operations": MODERATOR,
    "POST /vouchers": MODERATOR,
    "DELETE /vouchers": MODERATOR,
    "GET /prizes": ANY_MEMBER,
    "PUT /prizes/{prize_id}/claim": WINNER,
    # Notifications and incentives
    "GET /notifications": ANY_MEMBER,
    "GET /notifications/pending": ANY_MEMBER,
    "GET /notifications/unread-count": ANY_MEMBER,
    "POST /notifications/delivered": ANY_MEMBER,
    "PUT /notifications/read": ANY_MEMBER,
    "PUT /notifications/{notification_id}/read": ANY_MEMBER,
    "PUT /push-token": ANY_MEMBER,
    "DELETE /push-token": ANY_MEMBER,
    "GET /alert-prefs": ANY_MEMBER,
    "PUT /alert-prefs": ANY_MEMBER,
    "GET /incentives": ANY_MEMBER,
    "GET /incentives/{notice_id}": ANY_MEMBER,
    "POST /incentives": MODERATOR,
    "DELETE /incentives/{notice_id}": MODERATOR,
    "GET /incentives/history": MODERATOR,
    "GET /incentives/reach": MODERATOR,
    # Essentials
    "GET /essentials": ANY_MEMBER,
    "GET /essentials/images/{image_name}": PUBLIC,
    "POST /essentials": MODERATOR,
    "PUT /essentials/{item_id}": MODERATOR,
    "PUT /essentials/{item_id}/position": MODERATOR,
    "DELETE /essentials/{item_id}": MODERATOR,
    # Announcements
    "GET /announcements": PUBLIC,
    "POST /announcements": MODERATOR,
    "DELETE /announcements/{announcement_id}": MODERATOR,
    # Moderation
    "POST /reports": ACTIVE_MEMBER,
    "GET /blocks": ANY_MEMBER,
    "POST /blocks": ANY_MEMBER,
    "DELETE /blocks/{block_id}": ANY_MEMBER,
    "GET /moderation/summary": MODERATOR,
    "GET /moderation/cases": MODERATOR,
    "POST /moderation/hide": MODERATOR,
    "POST /moderation/keep-hidden": MODERATOR,
    "POST /moderation/restore": MODERATOR,
    "POST /moderation/dismiss": MODERATOR,
    "GET /moderation/suspensions": MODERATOR,
    "POST /moderation/suspensions": MODERATOR,
    "DELETE /moderation/suspensions/{suspension_id}": MODERATOR,
    "GET /moderation/audit-log": MODERATOR,
}
