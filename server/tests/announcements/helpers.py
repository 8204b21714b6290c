ANNOUNCEMENT_BODY = {"title": "약관 변경 안내", "body": "3월 1일부터 이용약관이 바뀌어요."}


def send_announcement(client, headers=None, **fields):
    return client.post("/announcements", json=ANNOUNCEMENT_BODY | fields, headers=headers)
