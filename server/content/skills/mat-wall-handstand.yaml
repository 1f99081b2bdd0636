name: Wall handstand
japaneseName: 壁倒立
japaneseReading: かべとうりつ
taskGroup: handstands
position: 1
stage: elementary-3-4
preparatorySkillIds: [mat-bear-walk, mat-wheelbarrow-walk, mat-frog-foot-clap, mat-wall-walk]
explanation: >-
  The wall catches your feet, so you can find out how it feels to stand on your hands. Face it and
  take a long step. Put your hands down a little way from the wall, about the length of your own
  foot. Swing your back leg up and push off with the front one. Your heels should arrive with a
  small tap. Straight arms work like table legs and hold you without much effort. Look at the mat
  between your hands, stretch upwards, then step back down.
keyPoints:
  - text: Take a long step towards the wall with your arms up.
    keyframe: lunge
  - text: Set your hands a foot-length from the wall, as wide as your shoulders.
    keyframe: hands down
  - text: Send one leg up, then the other.
    keyframe: split
  - text: Tap your heels on the wall and stretch your body straight.
    keyframe: heels touch
  - text: Leave the wall one leg at a time.
    keyframe: step down
feelCues: ['Swing, push, tap', Arms like table legs, Heels slide up the wall]
commonMistakes:
  - symptom: Your arms buckle and your head sinks.
    correction: Lock your elbows before your hands land, and press the mat down.
    remedialSkillId: mat-wall-walk
  - symptom: Your feet never reach the wall.
    correction: Think about getting your hips above your hands, and swing a straight leg.
    remedialSkillId: mat-frog-foot-clap
  - symptom: Your bottom leans on the wall.
    correction: Tighten your tummy so that only your heels are touching.
    remedialSkillId: mat-candlestick
safetyNote: >-
  Use a bare, solid wall with a mat right up to it and your coach beside you. Step down before your
  arms get tired.
requiresInstructor: true
quiz:
  - prompt: How far from the wall do your hands go?
    options: [About a foot-length, Touching it, About a whole leg-length]
    correctIndex: 0
    reason: That leaves room for your head without making your back sag.
  - prompt: What touches the wall?
    options: [Your head, Your bottom, Your heels]
    correctIndex: 2
    reason: With just your heels there, your body can stay straight.
  - prompt: How do your legs go up?
    options: [Both at once, 'One, then the other', 'Round by the side, bent']
    correctIndex: 1
    reason: One leg swings while the other pushes off the mat.
  - prompt: Where do your eyes point?
    options: [Up at your feet, Across the room behind you, Between your hands]
    correctIndex: 2
    reason: If you tuck your chin, you may roll into the wall.
  - prompt: Your arms begin to shake. What now?
    options: [Rest on your head, Step down, Hold on]
    correctIndex: 1
    reason: Tired arms can give way, so come down while they are still strong.
