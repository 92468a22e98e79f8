import pytest

from awning.places.names import do_names_match


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Café Größe", "cafe GROSSE"),
        ("Restaurant Le Phare", "Phare"),
        ("L’Écluse", "Ecluse"),
        ("Maggie's", "Maggies"),
        ("Le Bon", "LeBon"),
        ("Kiln", "Kiln Roasters"),
        ("Sauerteig", "Sauerteigwerk"),
        ("Marmelade", "Marmalade"),
        ("Papayaa", "Green Papaya"),
        ("The Bar", "the bar"),
        ("Osteria Faro", "Osteria Faro 1962"),
        ("Smørrebrød", "Smorrebrod"),
        ("IŞIK", "ışık"),
        ("Кафе «Ёлка»", "елка"),
        ("Ο Κήπος", "ΚΗΠΟΣ"),
        ("مقهى النَّخيل", "النخيل"),
        ("青山咖啡馆", "青山"),
        ("ｶﾌｪ ひかり", "ひかり"),
        ("카페 바람", "바람"),
        ("ミドリヤ", "ミドリヤ駅前店"),
        ("바람꽃", "바람꽃역앞점"),
        ("كيك", "کیک"),
        ("Pier ٣", "Pier 3"),
        ("☕", "☕"),
    ],
)
def test_spellings_of_one_name_match(first_name, second_name):
    assert do_names_match(first_name, second_name)
    assert do_names_match(second_name, first_name)


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    [
        ("Café Kiln", "Café Fern"),
        ("The Bar", "The Restaurant"),
        ("Marktstand 12", "Marktstand 13"),
        ("Kiosk 1", "Kiosk 11"),
        ("Rose", "Primrose Hill"),
        ("青山咖啡", "白云咖啡"),
        ("青山", "青山白云书店"),
        ("Nhà hàng Sen", "Nhà hàng Lan"),
        ("Kawiarnia Ola", "Kawiarnia Iza"),
        ("Restoran Ada", "Restoran Efe"),
        ("राम रेस्टोरेंट", "शिव रेस्टोरेंट"),
        ("माला", "मेला"),
        ("☕", "🍷"),
        ("Kiln", None),
        (None, None),
    ],
)
def test_different_names_do_not_match(first_name, second_name):
    assert not do_names_match(first_name, second_name)
    assert not do_names_match(second_name, first_name)
