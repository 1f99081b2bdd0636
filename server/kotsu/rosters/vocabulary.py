"""The headings and role names that rosters use, in English and Japanese."""

import re
from enum import Enum, auto

from kotsu.identifiers import normalize_identifier
from kotsu.users.models import Role

# Matches a note such as "(required)", punctuation and spaces.
IGNORED_TEXT_PATTERN = re.compile(r"\([^()]*\)|[\W_]")


class Column(Enum):
    LOGIN_ID = auto()
    NAME = auto()
    FAMILY_NAME = auto()
    GIVEN_NAME = auto()
    ROLE = auto()
    GROUP = auto()
    SCHOOL_YEAR = auto()


# If a roster has several headings of one column, the first that is listed here applies.
# fmt: off
HEADINGS_BY_COLUMN = {
    Column.LOGIN_ID: [
        "loginid", "login", "loginname", "signinid", "ログインid", "ログイン名", "userid",
        "ユーザーid", "ユーザid", "username", "ユーザー名", "ユーザ名", "accountid", "account",
        "アカウントid", "アカウント", "studentid", "pupilid", "learnerid", "memberid", "児童id",
        "生徒id", "会員id", "id", "studentnumber", "studentno", "pupilnumber", "membernumber",
        "学籍番号", "児童番号", "生徒番号", "会員番号", "出席番号", "番号",
    ],
    Column.NAME: [
        "displayname", "表示名", "name", "fullname", "studentname", "pupilname", "learnername",
        "membername", "氏名", "名前", "お名前", "なまえ", "児童氏名", "生徒氏名", "児童名",
        "生徒名", "会員名",
    ],
    Column.FAMILY_NAME: ["familyname", "lastname", "surname", "姓", "名字", "苗字"],
    Column.GIVEN_NAME: ["givenname", "firstname", "forename", "名"],
    Column.ROLE: ["role", "usertype", "accounttype", "役割", "ロール", "権限", "種別", "区分"],
    Column.GROUP: [
        "group", "groups", "groupname", "グループ", "グループ名", "class", "classname", "クラス",
        "クラス名", "学級", "学級名", "組", "form", "team", "squad", "チーム", "所属",
    ],
    Column.SCHOOL_YEAR: ["学年", "年", "year", "yeargroup", "grade"],
}
TERMS_BY_ROLE = {
    Role.LEARNER: [
        "learner", "student", "pupil", "member", "child", "gymnast", "学習者", "児童", "生徒",
        "学生", "会員", "選手",
    ],
    Role.INSTRUCTOR: [
        "instructor", "coach", "teacher", "指導者", "指導員", "コーチ", "先生", "教員", "教師",
        "教諭", "講師", "担任",
    ],
    Role.ADMIN: ["admin", "administrator", "管理者"],
}
# fmt: on
ROLE_BY_TERM = {term: role for role, terms in TERMS_BY_ROLE.items() for term in terms}


def has_note(heading: str) -> bool:
    return "(" in normalize_identifier(heading)


def normalize_term(text: str) -> str:
    return IGNORED_TEXT_PATTERN.sub("", normalize_identifier(text))
